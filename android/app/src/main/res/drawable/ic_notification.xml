<?xml version="1.0" encoding="utf-8"?>
<!-- A solid star with the crescent cut out: the outline of the app icon is illegible at 24 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:translateX="-12" android:translateY="-12">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M50,15.35L60.15,25.5H74.5V39.85L84.65,50L74.5,60.15V74.5H60.15L50,84.65L39.85,74.5H25.5V60.15L15.35,50L25.5,39.85V25.5H39.85Z M52.5,35.21A15,15 0 1 0 64.3,54.53A11.4,11.4 0 1 1 52.5,35.21Z" />
    </group>
</vector>
