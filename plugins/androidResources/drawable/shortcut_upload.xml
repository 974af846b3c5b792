<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="#7C3AED" android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0" />
  <group android:translateX="12" android:translateY="12">
    <path
      android:pathData="M12,20h0.01M2,8.82a15,15 0,0 1,20 0M5,12.86a10,10 0,0 1,14 0M8.5,16.43a5,5 0,0 1,7 0"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
