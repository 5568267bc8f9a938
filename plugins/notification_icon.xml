<?xml version="1.0" encoding="utf-8"?>
<!-- The "mark" group of assets/artwork/source.svg. The status bar uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="110" android:viewportHeight="110">
  <group android:translateX="55" android:translateY="55">
    <path android:pathData="M0,-43.5 A43.5,43.5 0 1 1 -42.73,8.15"
      android:strokeColor="#ffffff" android:strokeWidth="13" android:strokeLineCap="round" />
    <path android:pathData="M-18,-5 V5 M-6,-18 V18 M6,-11 V11 M18,-3 V3"
      android:strokeColor="#ffffff" android:strokeWidth="7.5" android:strokeLineCap="round" />
  </group>
</vector>
