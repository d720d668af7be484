<?xml version="1.0" encoding="utf-8"?>
<!-- allowBackup="false" keeps everything out of the cloud. From Android 12, a direct move to a new phone still takes
     the records, pictures and settings. The sign-in stays behind, since its key cannot leave the old phone. -->
<data-extraction-rules>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <include domain="file" path="media" />
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
