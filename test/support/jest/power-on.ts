import { device } from '../../../dev/preview/twins/device';
import { installRuntime } from '../../../dev/preview/twins/runtime';

device.setState(globalThis.hardware.state);
installRuntime(globalThis.hardware.clockOffset);
