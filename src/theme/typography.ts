/** A weight is selected by font family, because Android ignores `fontWeight` for loaded fonts. */
export const FONTS = {
    sans: 'Inter-Regular',
    sansMedium: 'Inter-Medium',
    sansSemiBold: 'Inter-SemiBold',
    serif: 'Literata-Regular',
    serifItalic: 'Literata-Italic',
    serifSemiBold: 'Literata-SemiBold',
};

export const TYPOGRAPHY = {
    displayLarge: {
        fontFamily: FONTS.serifSemiBold,
        fontSize: 44,
        lineHeight: 48,
        letterSpacing: -1,
    },
    displayMedium: {
        fontFamily: FONTS.serifSemiBold,
        fontSize: 32,
        lineHeight: 40,
        letterSpacing: -0.4,
    },
    headline: {
        fontFamily: FONTS.serifSemiBold,
        fontSize: 26,
        lineHeight: 32,
        letterSpacing: -0.2,
    },
    titleLarge: { fontFamily: FONTS.serifSemiBold, fontSize: 20, lineHeight: 28 },
    titleMedium: { fontFamily: FONTS.serifSemiBold, fontSize: 16, lineHeight: 22 },
    quoteLarge: { fontFamily: FONTS.serif, fontSize: 23, lineHeight: 34 },
    quoteMedium: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 29 },
    quoteSmall: { fontFamily: FONTS.serif, fontSize: 16, lineHeight: 25 },
    annotation: { fontFamily: FONTS.serifItalic, fontSize: 15, lineHeight: 22 },
    bodyLarge: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 22 },
    bodyMedium: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 22 },
    bodySmall: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
    labelLarge: { fontFamily: FONTS.sansSemiBold, fontSize: 15, lineHeight: 20 },
    labelMedium: { fontFamily: FONTS.sansSemiBold, fontSize: 13, lineHeight: 18 },
    labelSmall: { fontFamily: FONTS.sansMedium, fontSize: 12, lineHeight: 16 },
    listLabel: { fontFamily: FONTS.sansMedium, fontSize: 15, lineHeight: 20 },
    navigationLabel: { fontFamily: FONTS.sansMedium, fontSize: 11, lineHeight: 14 },
    overline: {
        fontFamily: FONTS.sansSemiBold,
        fontSize: 11,
        lineHeight: 16,
        letterSpacing: 1,
        textTransform: 'uppercase',
    },
} as const;
