<resources>
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorPrimary">@color/oulfa_primary</item>
        <item name="colorAccent">@color/oulfa_primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@color/oulfa_background</item>
        <item name="android:windowBackground">@color/oulfa_background</item>
        <item name="android:windowLightStatusBar">true</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
