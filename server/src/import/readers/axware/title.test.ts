import { describe, expect, it } from 'vitest';
import { readTitle } from './title';

const read = (lines: string[], notes: string[] = []) => readTitle({ title: '', notes }, lines);

describe('the title', () => {
  it.each([
    [
      ['Lakeside - #3 - Spring Points - Sun 04-14-2024', 'Final Results'],
      'Spring Points',
      '2024-04-14',
      'Lakeside',
    ],
    [
      ['Lakeside', 'Final Results, #3 - Event3 - 04-14-24', 'Total Registered: 9'],
      'Event 3',
      '2024-04-14',
      'Lakeside',
    ],
    [
      ['Lakeside', 'Final Results', '- Tri State - Day 2 - 2024-04-14'],
      'Tri State - Day 2',
      '2024-04-14',
      'Lakeside',
    ],
    [['- - event-12-harvest-cup', 'Final Results'], 'Event 12 Harvest Cup', null, null],
    [['Final Results, #7 - Event 7 8-15-09 - Invalid DateTime'], 'Event 7', null, null],
    [['Final Results, #2 - 04-10-05 - 4/10/2005'], 'Event 2', '2005-04-10', null],
    [
      ['Lakeside - #1 - Opener - Sun 05-06-2022', 'Final Results'],
      'Opener',
      '2022-06-05',
      'Lakeside',
    ],
    [
      ['Timing By: AXWare Systems', 'Live Results - Generated: Thu 04-06-2023 06:49:14'],
      null,
      null,
      null,
    ],
  ])('%j', (lines, name, date, club) => {
    expect(read(lines)).toMatchObject({ name, date, club, warnings: [] });
  });

  it('takes the club from the licence where there is one', () => {
    const notes = ['Licensed to: Lakeside Sports Car Club'];
    expect(read(['LSCC - #1 - Opener', 'Final Results'], notes).club).toBe(
      'Lakeside Sports Car Club',
    );
  });

  it('warns of a date that is a year out', () => {
    const notes = ['Date Created: Mon Jul 10 17:38:03 2006'];
    const title = read(['Final Results, #6 - Event 6 - 07-09-2005'], notes);
    expect(title.date).toBe('2005-07-09');
    expect(title.warnings).toEqual([expect.stringContaining('made on 2006-07-10')]);
  });

  it.each([
    ['Live Results - Generated: Sun 04-02-2023 11:49:14 / Every 1 min', true],
    ['Live Results - Generated: Thu 04-06-2023 06:49:14 / Every 1 min', true],
    ['Results - Active heat (All)', true],
    ['Final Results', false],
  ])('over "%s" is live: %s', (report, live) => {
    expect(read(['- #1 - Opener - Sun 04-02-2023', report])).toMatchObject({
      date: '2023-04-02',
      live,
    });
  });
});
