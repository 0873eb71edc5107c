/** A made-up round beam: 20,000 cd at its peak, 50% at 15 degrees off axis, and 10% at 25. */
export const SAMPLE_IES_TEXT = `IESNA:LM-63-2002
[MANUFAC] Sample Optics
[LUMCAT] Fresnel 650
[LUMINAIRE] Mid focus
TILT=NONE
1 -1 2.0 9 1 1 2 -0.15 0 0
1.0 1.0 650
0 5 10 15 20 25 30 45 90
0
10000 9500 7800 5000 2600 1000 300 40 0
`;
