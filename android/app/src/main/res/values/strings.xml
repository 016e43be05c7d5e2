<resources>
    <string name="app_name">Oulfa</string>
</resources>
