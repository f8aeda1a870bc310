import { createDemoSession } from './demoAccount';

export default createDemoSession;
