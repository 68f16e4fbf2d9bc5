import { describeScreenStates } from './harness/screenStates';

describeScreenStates('dark-360-x2');
