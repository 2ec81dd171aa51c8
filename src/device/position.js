import Geolocation from '@react-native-community/geolocation';

const OPTIONS = {enableHighAccuracy: false, timeout: 8000, maximumAge: 60_000};

// Gives {lat, lng}, or null when she says no or the device cannot tell in time.
export const findPosition = () =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      OPTIONS,
    ),
  );
