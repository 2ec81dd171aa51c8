import Share from 'react-native-share';

export const share = ({message, fileUri}) =>
  Share.open({
    message,
    ...(fileUri && {url: fileUri, type: 'image/webp'}),
    failOnCancel: false,
  });
