export const attachments = {
  attach: 'Attach files',
  attachMore: 'Attach more files',
  fromPhone: 'From phone',
  remove: 'Remove %{name}',
  limit: 'You can attach up to %{count} files.',
  deleted: {
    one: 'An attached file was deleted from the Library.',
    other: '%{count} attached files were deleted from the Library.',
  },
  remindMe: 'Remind me',
  uses: {
    title: { one: 'Delete an attached file?', other: 'Delete %{count} files?' },
    message: {
      one: 'It will no longer open from:',
      other: 'They include files that are attached to:',
    },
    task: 'Task',
    doneTask: 'Finished task',
    block: 'Block · %{date}',
    blocks: 'Block · %{date} and %{count} more',
    more: 'and %{count} more',
    delete: 'Delete anyway',
  },
};
