import { describe, expect, it } from 'vitest';
import { postText } from '../../src/channels/post-text';
import { readPayload } from '../../src/channels/read-payload';

describe('a post', () => {
  const linesFor = (text: string) =>
    postText(
      { event: 'visitor_message', conversationId: 'id', siteName: text, visitorName: text, text },
      'en',
      'https://chat.test',
    ).split('\n');

  it.each([
    '<!channel> <@U123> <#C123>',
    '<https://other.test|Pay here>',
    '@everyone @here @maya #general ~town-square',
    '[Pay here](https://other.test)',
    'https://other.test www.other.test other.test a@other.test',
    'One\n\nNew message · Shop\u2028Two',
  ])('mentions and links nobody for %j', (text) => {
    const [heading, quote, ...rest] = linesFor(text);

    expect(`${heading} ${quote}`).not.toMatch(/[<>]|[@#~.]\w|:\/\/|\]\(|\u2028/);
    expect(rest).toEqual(['https://chat.test/app/inbox/id']);
  });

  it('still reads as it was written', () => {
    const quote = linesFor('Is 4.50 < 5 & fine?')[1]?.replaceAll('\u200B', '');

    expect(quote).toMatch(/: Is 4\.50 &lt; 5 &amp; fine\?$/);
  });

  it('cuts a long text between emoji', () => {
    expect(linesFor('😀'.repeat(2000))[1]).toMatch(/: (😀){149}…$/u);
  });
});

describe('a received payload', () => {
  const mrkdwn = (text: string) => ({ type: 'mrkdwn', text });

  it.each([
    [
      { text: '<https://shop.test?a=1&amp;b=2|Order> <!here>' },
      'Order (https://shop.test?a=1&b=2) @here',
    ],
    [
      { text: '&lt;https://shop.test|typed&gt; &amp;lt; <b>' },
      '<https://shop.test|typed> &lt; <b>',
    ],
    [
      {
        text: 'Paid',
        blocks: [
          { type: 'section', text: mrkdwn('Paid'), fields: [mrkdwn('€49'), mrkdwn('€49')] },
          { type: 'actions', elements: [{ type: 'button', text: mrkdwn('Open'), value: 'id-7' }] },
        ],
      },
      'Paid\n€49\n€49\nOpen',
    ],
    [
      {
        attachments: [
          {
            pretext: 'CI',
            title: 'Failed',
            fields: [{ title: 'Tests', value: 3 }],
            fallback: 'Unused',
          },
        ],
      },
      'CI\nFailed\nTests\n3',
    ],
    [{ attachments: [{ fallback: 'Only this' }] }, 'Only this'],
    [
      {
        blocks: [
          {
            type: 'rich_text',
            elements: [
              {
                type: 'rich_text_section',
                elements: [{ text: 'See ' }, { url: 'https://shop.test' }],
              },
            ],
          },
        ],
      },
      'See https://shop.test',
    ],
  ])('%j becomes plain text', (payload, text) => {
    expect(readPayload(JSON.stringify(payload))).toBe(text);
  });
});
