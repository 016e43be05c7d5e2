<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon/icon.svg, scaled into the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.76"
        android:scaleY="0.76"
        android:translateX="16"
        android:translateY="16">
        <path
            android:pathData="M25.5,25.5H74.5V74.5H25.5Z M50,15.35L84.65,50L50,84.65L15.35,50Z"
            android:strokeColor="#D8BA61"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="#F5E6B0"
            android:pathData="M52.5,35.21A15,15 0 1 0 64.3,54.53A11.4,11.4 0 1 1 52.5,35.21Z" />
    </group>
</vector>
