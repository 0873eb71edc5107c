<?xml version="1.0" encoding="utf-8"?>
<!-- Only the stored state and its files. Another device cannot decrypt keychain values. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="async-storage" />
    <include domain="file" path="files" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="async-storage" />
    <include domain="file" path="files" />
  </device-transfer>
</data-extraction-rules>
