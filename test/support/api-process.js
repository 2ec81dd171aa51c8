// A server process on the database that it is given. It tells its parent its address.
import {startWorld} from './world.js';

const world = await startWorld({databaseUrl: process.argv[2]});
process.once('disconnect', () => world.close().then(() => process.exit()));
process.send(world.url);
