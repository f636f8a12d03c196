import receiver from '../../../dev/preview/twins/geolocation';

const listeners = { geolocationDidChange: new Set(), geolocationError: new Set() };
const emit = (event) => (news) => listeners[event].forEach((listener) => listener(news));
let watch;

export default {
  RNCGeolocation: {
    setConfiguration: receiver.setRNConfiguration,
    startObserving() {
      watch = receiver.watchPosition(emit('geolocationDidChange'), emit('geolocationError'));
    },
    stopObserving: () => receiver.clearWatch(watch),
  },
  GeolocationEventEmitter: {
    addListener(event, listener) {
      listeners[event].add(listener);
      return { remove: () => listeners[event].delete(listener) };
    },
  },
};
