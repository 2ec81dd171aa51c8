import Geolocation from '@react-native-community/geolocation';

const OPTIONS = {enableHighAccuracy: false, timeout: 8000, maximumAge: 60_000};

// The library's own time-out does not run while a permission prompt goes unanswered.
const LONGEST_WAIT = 20_000;

// Gives {lat, lng}, or null when she says no or the device cannot tell in time.
export const findPosition = () =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, LONGEST_WAIT, null);
    function settle(position) {
      clearTimeout(timer);
      resolve(position);
    }
    Geolocation.getCurrentPosition(
      ({coords}) => settle({lat: coords.latitude, lng: coords.longitude}),
      () => settle(null),
      OPTIONS,
    );
  });
