export const csvExport = {
  title: 'Export CSV',
  empty: 'Nothing to export',
  failed: 'Couldn’t create the file. Check your phone’s free space.',
};
