<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="50"
  android:viewportHeight="50">
  <group android:translateX="-30" android:translateY="-29">
    <path android:fillColor="@color/on_accent" android:pathData="@string/mark_path"/>
  </group>
</vector>
