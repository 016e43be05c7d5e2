<resources>
    <color name="oulfa_background">#F7F3E9</color>
    <color name="oulfa_primary">#2E6F59</color>
</resources>
