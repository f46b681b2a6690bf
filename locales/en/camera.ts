export const camera = {
  title: 'Camera',
  hint: 'Drag the corners to crop',
  position: 'Page %{pageNumber} of %{count}',
  page: 'Page %{pageNumber}',
  fileName: 'Scan %{pageNumber}',
  takePhoto: 'Take a photo',
  addPage: 'Add page',
  rotate: 'Rotate',
  retake: 'Retake',
  finish: { one: 'Use this photo', other: 'Use %{count} photos' },
  openSettings: 'Open settings',
  empty: { title: 'No photos yet', message: 'Lay the page flat in good light, and fill the frame with it.' },
  removal: {
    title: 'Remove this photo?',
    message: 'Dinpatra has no other copy of it.',
    confirm: 'Remove photo',
  },
  problems: {
    permissionDenied: {
      title: 'The camera is not allowed',
      message: 'Allow the camera for Dinpatra in your phone’s settings. Your photos stay on this phone.',
    },
    notEnoughSpace: {
      title: 'Not enough space',
      message: 'This phone is full. Delete some files and try again.',
    },
    failed: {
      title: 'That did not work',
      message: 'The photo could not be taken or read. Take it again.',
    },
  },
};
