export const camera = {
  deniedTitle: 'No access to the camera',
  deniedMessage: 'Allow the camera, or choose a photo from your gallery.',
  allow: 'Allow camera',
  openSettings: 'Open settings',
  failedTitle: "The camera didn't work",
  failedMessage: 'Try again, or choose a photo from your gallery.',
  takePhoto: 'Take photo',
  pickPhoto: 'Choose from gallery',
  usePhoto: 'Use this photo',
  retake: 'Take another',
  preview: 'Your photo',
  reviewHint: 'Is it sharp, well lit and fully in view?',
  subjects: {
    id_front: {
      title: 'Front of your ID',
      hint: 'Fit the side with your photo inside the frame.',
    },
    id_back: {
      title: 'Back of your ID',
      hint: 'Turn your ID over and fit it inside the frame.',
    },
    selfie: {
      title: 'Selfie',
      hint: 'Center your face, with no hat or sunglasses.',
    },
    selfie_with_id: {
      title: 'Selfie with your ID',
      hint: 'Hold your ID under your chin, photo side out.',
    },
  },
} as const;
