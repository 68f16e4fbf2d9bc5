import { describeScreenStates } from './harness/screenStates';

describeScreenStates('light-390');
