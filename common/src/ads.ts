import * as v from 'valibot';

const AD_ICONS = [
  'smokeDetector',
  'chimney',
  'extinguisher',
  'firstAid',
  'traffic',
  'water',
  'battery',
  'phone',
  'store',
] as const;

export const AD_REPORT_REASONS = [
  'inappropriate',
  'misleading',
  'irrelevant',
] as const;

export const adSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
  advertiser: v.pipe(v.string(), v.nonEmpty(), v.maxLength(40)),
  title: v.pipe(v.string(), v.nonEmpty(), v.maxLength(60)),
  body: v.pipe(v.string(), v.nonEmpty(), v.maxLength(200)),
  icon: v.optional(v.picklist(AD_ICONS), 'store'),
  url: v.optional(
    v.nullable(
      v.pipe(v.string(), v.regex(/^https:\/\/\S+$/, 'must be an https URL')),
    ),
    null,
  ),
});

/** The body of POST /ads/report. It holds no identifier of the user. */
export const adReportSchema = v.object({
  adId: adSchema.entries.id,
  reason: v.picklist(AD_REPORT_REASONS),
});

export type Ad = v.InferOutput<typeof adSchema>;
export type AdReport = v.InferOutput<typeof adReportSchema>;
