<resources>
    <!-- From Android 12, the system draws the launcher icon over this colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/oulfa_background</item>
    </style>
</resources>
