import { nodeCrypto } from '../../../test/fakes/nodeCrypto';
import clockChecks from '../../../test/fixtures/clock_checks.json';
import resultCodes from '../../../test/fixtures/result_codes.json';
import scanCodes from '../../../test/fixtures/scan_codes.json';
import { evaluateClock } from '../clock';
import { splitResultPayload } from '../resultParts';
import { buildResultPayload, parseResultPayload } from '../resultPayload';
import { parseScanCode } from '../scanCode';
import {
  buildPublicKeyCode,
  buildSignatureCode,
  parseSignatureCode,
  verifySignature,
} from '../verificationCodes';

test.each(scanCodes)('parseScanCode: $name', ({ text, expected }) => {
  expect(parseScanCode(text)).toEqual(expected);
});

test.each(clockChecks)('evaluateClock: $name', ({ sample, baseline, expected }) => {
  expect(evaluateClock(sample, baseline)).toMatchObject(expected);
});

describe.each(resultCodes)(
  '$name',
  ({ result, deviceSession, secretKey, clockFlags, expected }) => {
    const { payload, checksum } = expected;

    test('buildResultPayload', async () => {
      const built = await buildResultPayload(result, deviceSession, nodeCrypto.computeSha256);

      expect(built).toEqual({ payload, checksum });
    });

    test('parseResultPayload', () => {
      expect(parseResultPayload(payload)).toEqual({ ...result, checksum });
    });

    test('splitResultPayload', () => {
      expect(splitResultPayload(payload)).toEqual(expected.parts);
    });

    test('buildPublicKeyCode', () => {
      expect(buildPublicKeyCode(result.teamId, secretKey)).toBe(expected.publicKeyCode);
    });

    test('buildSignatureCode', () => {
      const code = buildSignatureCode({ checksum, deviceSession, secretKey, clockFlags });

      expect(code).toBe(expected.signatureCode);
    });

    test('verifySignature', () => {
      expect(verifySignature(parseSignatureCode(expected.signatureCode))).toBe(true);
    });

    test('parseScanCode refuses each output code', () => {
      for (const text of [...expected.parts, expected.publicKeyCode, expected.signatureCode]) {
        expect(parseScanCode(text)).toEqual({ kind: 'invalid' });
      }
    });
  },
);
