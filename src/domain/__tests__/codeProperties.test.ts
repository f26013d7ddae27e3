import * as fc from 'fast-check';

import { nodeCrypto } from '../../../test/fakes/nodeCrypto';
import resultCodes from '../../../test/fixtures/result_codes.json';
import { joinResultParts, parseResultPart, splitResultPayload } from '../resultParts';
import { buildResultPayload, parseResultPayload } from '../resultPayload';
import { verifyResult } from '../resultVerification';
import { parseScanCode } from '../scanCode';
import {
  buildPublicKeyCode,
  buildSignatureCode,
  parsePublicKeyCode,
  parseSignatureCode,
} from '../verificationCodes';

fc.configureGlobal({ seed: 20270313, numRuns: 200 });

const QR_CAPACITY = 7_089;
const { computeSha256 } = nodeCrypto;
const { result, deviceSession, secretKey, expected } = resultCodes[3];

const anyCharacter = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
const fieldUnit = fc.oneof(anyCharacter, fc.constantFrom(...'*|;#% A2', '**', '%2A'));
const anyField = fc.string({ unit: fieldUnit, minLength: 1, maxLength: 60 });
const anyTime = fc.integer({ min: 0, max: 4e12 });
const anyResult = fc.record({
  teamId: anyField,
  teamName: fc.string({ unit: fieldUnit, minLength: 1, maxLength: 600, size: 'max' }),
  finishedAt: anyTime,
  passages: fc.array(fc.record({ pcId: anyField, readAt: anyTime }), {
    maxLength: 80,
    size: 'max',
  }),
});
const anyText = fc
  .tuple(
    fc.constantFrom('', '##', '##PC**', '##RES**', '##RES1/2**', '##KEY**', '##SIG**'),
    fc.string({
      unit: fc.oneof(fieldUnit, fc.constantFrom('\n', '\0', '\ud800', 'f'.repeat(64), '1')),
      maxLength: 2_000,
      size: 'max',
    }),
    fc.constantFrom('', '##'),
  )
  .map((pieces) => pieces.join('').slice(0, QR_CAPACITY));

async function buildPayload(raceResult) {
  return (await buildResultPayload(raceResult, deviceSession, computeSha256)).payload;
}

async function verifyCodes(payload: string, signatureText: string) {
  const signatureCode = parseSignatureCode(signatureText);
  return signatureCode !== null && verifyResult(payload, signatureCode, computeSha256);
}

/** Replacements, an insertion and a deletion at every index. */
function* generateEdits(text: string) {
  for (let index = 0; index < text.length; index += 1) {
    const [before, original, after] = [text.slice(0, index), text[index], text.slice(index + 1)];
    const replacements = ['0', 'f', '*', ' ', '', original.toUpperCase(), `${original}0`];
    for (const replacement of replacements) {
      if (replacement !== original) yield before + replacement + after;
    }
  }
}

describe('any Unicode ids and names', () => {
  test('round-trip through payload, shuffled parts and decoder', () =>
    fc.assert(
      fc.asyncProperty(anyResult, async (raceResult) => {
        const texts = splitResultPayload(await buildPayload(raceResult));
        const parts = texts.map(parseResultPart).reverse();
        const payload = texts.length === 1 ? texts[0] : joinResultParts(parts);

        expect(parseResultPayload(payload)).toMatchObject(raceResult);
      }),
    ));

  test('give a payload of printable ASCII', () =>
    fc.assert(
      fc.asyncProperty(anyResult, async (raceResult) => {
        expect(await buildPayload(raceResult)).toMatch(/^[ -~]+$/);
      }),
    ));

  test('give codes that the scanner never takes for a team', () =>
    fc.assert(
      fc.asyncProperty(anyResult, async (raceResult) => {
        for (const text of splitResultPayload(await buildPayload(raceResult))) {
          expect(parseScanCode(text).kind).toBe('invalid');
        }
      }),
    ));

  test('round-trip through the KEY code', () =>
    fc.assert(
      fc.property(anyField, (teamId) => {
        expect(parsePublicKeyCode(buildPublicKeyCode(teamId, secretKey)).teamId).toBe(teamId);
      }),
    ));
});

describe('verification', () => {
  test('passes for an unchanged result', async () => {
    expect(await verifyCodes(expected.payload, expected.signatureCode)).toBe(true);
  });

  test('fails after a one-character change to the payload', async () => {
    for (const payload of generateEdits(expected.payload)) {
      expect(await verifyCodes(payload, expected.signatureCode)).toBe(false);
    }
  });

  test('fails after a one-character change to the SIG code', async () => {
    for (const signatureText of generateEdits(expected.signatureCode)) {
      expect(await verifyCodes(expected.payload, signatureText)).toBe(false);
    }
  });

  describe('of a forged payload with a recomputed checksum', () => {
    const forgePayload = () =>
      buildResultPayload({ ...result, finishedAt: 1 }, deviceSession, computeSha256);

    test('fails against the original SIG code', async () => {
      expect(await verifyCodes((await forgePayload()).payload, expected.signatureCode)).toBe(false);
    });

    test('fails against a SIG code with the new checksum pasted in', async () => {
      const { payload, checksum } = await forgePayload();
      const signatureText = expected.signatureCode.replace(expected.checksum, checksum);

      expect(await verifyCodes(payload, signatureText)).toBe(false);
    });

    test('shows another key than the KEY code if it is signed again', async () => {
      const { checksum } = await forgePayload();
      const forgedFields = {
        checksum,
        deviceSession,
        clockFlags: 'OK',
        secretKey: 'ab'.repeat(32),
      };

      expect(parseSignatureCode(buildSignatureCode(forgedFields)).publicKey).not.toBe(
        parsePublicKeyCode(expected.publicKeyCode).publicKey,
      );
    });
  });
});

describe('arbitrary text', () => {
  const parsers = [
    parseScanCode,
    parseResultPayload,
    parseResultPart,
    parsePublicKeyCode,
    parseSignatureCode,
  ];

  test.each(parsers.map((parse) => [parse.name, parse]))('never crashes %s', (_, parse) =>
    fc.assert(fc.property(anyText, (text) => void expect(() => parse(text)).not.toThrow())),
  );

  test('in the fields of a payload never crashes its parser', () =>
    fc.assert(
      fc.property(anyField, anyField, (name, passages) => {
        const text = `##RES**1**${name}**1**${passages}**${expected.checksum}##`;

        expect(() => parseResultPayload(text)).not.toThrow();
      }),
    ));
});

test('parts that a reader has trimmed join into the payload', async () => {
  const payload = await buildPayload({ ...result, teamName: 'a   '.repeat(700) });
  const texts = splitResultPayload(payload);

  expect(texts[0]).toMatch(/ $/);
  expect(joinResultParts(texts.map((text) => parseResultPart(text.trim())))).toBe(payload);
});

describe('joinResultParts returns null', () => {
  const parts = resultCodes[6].expected.parts.map(parseResultPart);

  test.each([
    ['for no parts', []],
    ['for a missing part', [parts[0], parts[2]]],
    ['for a repeated part', [parts[0], parts[0], parts[2]]],
    ['for parts with different counts', [parts[0], parts[1], { ...parts[2], partCount: 4 }]],
  ])('%s', (_, incompleteParts) => {
    expect(joinResultParts(incompleteParts)).toBeNull();
  });
});

test.each(['##PC**A\0B##', '##PC**A\ud800##'])('parseScanCode refuses unstorable %j', (text) => {
  expect(parseScanCode(text)).toEqual({ kind: 'invalid' });
});
