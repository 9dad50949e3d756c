<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path android:fillColor="@color/launch_mark" android:pathData="@string/mark_path"/>
</vector>
