<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and higher. SQLite/ holds the diary and the settings; nothing else is backed up. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="SQLite/" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite/" />
  </device-transfer>
</data-extraction-rules>
