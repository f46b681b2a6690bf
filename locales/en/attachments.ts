export const attachments = {
  attach: 'Attach files',
  attachMore: 'Attach more files',
  remove: 'Remove %{name}',
  limit: 'You can attach up to %{count} files.',
  deleted: {
    one: 'An attached file was deleted from the Library.',
    other: '%{count} attached files were deleted from the Library.',
  },
};
