<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="78"
  android:viewportHeight="78">
  <group android:translateX="-15" android:translateY="-15">
    <path android:fillColor="@color/accent" android:pathData="M18 54A36 36 0 0 1 90 54A36 36 0 0 1 18 54Z"/>
    <path android:fillColor="@color/on_accent" android:pathData="@string/mark_path"/>
  </group>
</vector>
