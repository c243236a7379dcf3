import { startTestStack } from './testStack';

export default () => startTestStack();
