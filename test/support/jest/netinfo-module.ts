import network from '../../../dev/preview/twins/netinfo';

/** As a phone does, it tells of each change at once and again as the network settles. */
function addListener(_, listener) {
  const remove = network.addEventListener((state) => {
    listener(state);
    setTimeout(() => network.refresh().then(listener));
  });
  return { remove };
}

export default {
  configure: network.configure,
  getCurrentState: network.refresh,
  eventEmitter: { addListener },
};
