<?xml version="1.0" encoding="utf-8"?>
<!-- An allowlist of the match database and the settings. The keychain, in files/datastore, is not included. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
        <include domain="file" path="async-storage" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="async-storage" />
    </device-transfer>
</data-extraction-rules>
