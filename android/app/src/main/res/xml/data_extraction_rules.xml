<?xml version="1.0" encoding="utf-8"?>
<!--
  From Android 12, allowBackup="false" no longer disables device-to-device transfer.
  The app's data holds downloads, coordinates, the device id, and keychain entries that only this
  device's Keystore can decrypt.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </device-transfer>
</data-extraction-rules>
