// The entry point of the process that reads files.
import { type ReadingJob, readFile } from './read-file';

process.on('message', (job: ReadingJob) => {
  readFile(job).then(
    outcome => process.send!({ outcome }),
    (error: unknown) => process.send!({ error }),
  );
});
