// The entry point of the process that reads files.
import { type Job, readFile } from './read-file';

process.on('message', (job: Job) => {
  readFile(job).then(
    outcome => process.send!({ outcome }),
    (error: unknown) => process.send!({ error }),
  );
});
