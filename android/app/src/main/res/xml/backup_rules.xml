<?xml version="1.0" encoding="utf-8"?>
<!-- data_extraction_rules.xml for Android 11 and earlier. -->
<full-backup-content>
  <include domain="database" path="async-storage" />
  <include domain="file" path="files" />
</full-backup-content>
