export const data = {
  json: {
    title: 'Export a backup',
    subtitle: 'Your whole diary, as JSON',
  },
  csv: {
    title: 'Export a spreadsheet',
    subtitle: 'CSV, for Excel or Numbers',
  },
  import: {
    title: 'Import a backup',
    subtitle: 'Merges it with this diary',
  },
  imported: 'The backup is now part of your diary.',
  alreadyImported: 'That backup holds nothing newer than your diary.',
  exportFailed: 'The export could not be shared. Check your phone’s free storage and try again.',
  importFailed: 'Nothing was imported',
  importErrors: {
    truncated: 'This backup is incomplete or damaged. Export or download it again.',
    foreign:
      'This file is not in this app’s backup format. Choose an unedited .json file whose name starts with “gout-diary”.',
    csvExport:
      'This is the spreadsheet export, which cannot be imported. Choose the backup, whose name ends in .json.',
    newerVersion:
      'This backup comes from a newer version of the app. Update the app and try again.',
    invalidRecord:
      'Entry {{recordNumber, number}} of this backup has a value that is not valid. Use an unedited backup.',
    oversized:
      'This file is larger than the limit of {{maxMegabytes, number}} MB. Check that you chose the right one.',
    readFailed: 'The file could not be read. Save it to this phone and try again.',
    writeFailed: 'The entries could not be saved. Check your phone’s free storage and try again.',
  },
};
