import { releaseTracker } from '../services/bikes/unpairing';
import { getSingleArgument, runDatabaseCommand } from './command';

await runDatabaseCommand(async pool => {
  const frameNumber = getSingleArgument(
    'npm run trackers:release -- FRAME_NUMBER'
  );
  await releaseTracker(pool, frameNumber, new Date());
  console.log(`The tracker of frameNumber ${frameNumber} can be paired again`);
});
