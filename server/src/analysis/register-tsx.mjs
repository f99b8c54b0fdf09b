// On Node 20, `--import tsx` registers its loader in the main thread only, so a worker imports this instead.
import { register } from 'tsx/esm/api';

register();
