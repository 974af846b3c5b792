<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="#7C3AED" android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0" />
  <group android:translateX="12" android:translateY="12">
    <path
      android:pathData="M19,21l-7,-4l-7,4V5a2,2 0,0 1,2 -2h10a2,2 0,0 1,2 2z"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
