<?xml version="1.0" encoding="utf-8"?>
<!--
  The install id is a credential and must stay on one phone. From Android 12,
  allowBackup="false" stops cloud backups but not a device-to-device transfer.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
