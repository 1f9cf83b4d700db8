<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and lower. SQLite/ holds the diary and the settings; nothing else is backed up. -->
<full-backup-content>
  <include domain="file" path="SQLite/" />
</full-backup-content>
