import { expect, it } from 'vitest';
import { inspectFile } from './inspect-file';

const page = (made: string) =>
  Buffer.from(`<html><!-- Date Created: ${made} --><body>
<table><tr><th>Final Results, #6 - Event 6 - 07-09-2005</th></tr></table>
<table><tr><th>Pos.</th><th>Class</th><th>#</th><th>Driver</th><th>Car Model</th><th>Run 1</th><th>Total</th></tr>
<tr><td>1</td><td>AS</td><td>7</td><td>Ann Lee</td><td>Miata</td><td>50.100</td><td>50.100</td></tr></table></body></html>`);

it.each([
  ['2006-07-10-six.html', 'Mon Jul 10 17:38:03 2006', '2006-07-09'],
  ['six.html', 'Mon Jul 10 17:38:03 2006', '2005-07-09'],
  ['2005-07-09-six.html', 'Mon Jul 10 17:38:03 2006', '2005-07-09'],
  ['2006-07-10-six.html', 'Sun Jul 10 17:38:03 2005', '2005-07-09'],
])('dates %s, titled 2005 and made on %s, as %s', async (file, made, date) => {
  expect((await inspectFile(file, page(made))).event.date).toBe(date);
});
