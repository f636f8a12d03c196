import network from '../../../dev/preview/twins/netinfo';

export default {
  configure: network.configure,
  getCurrentState: network.refresh,
  // Events and answers share one queue, so neither overtakes the other.
  eventEmitter: {
    addListener: (_, listener) => ({
      remove: network.addEventListener((state) => Promise.resolve(state).then(listener)),
    }),
  },
};
