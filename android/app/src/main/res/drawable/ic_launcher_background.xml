<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0H108V108H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startColor="#2E6F59"
                android:startX="32"
                android:startY="18"
                android:endColor="#16302A"
                android:endX="76"
                android:endY="90" />
        </aapt:attr>
    </path>
</vector>
