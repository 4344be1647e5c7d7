import type { SpotType } from '@gingham/contract';

import { drawShadow, repeatShape } from './shapes.ts';

const BENCH = `${drawShadow(230)}
  <path d="M-150 0v-205M150 0v-205" stroke="#334155" stroke-width="16" stroke-linecap="round"/>
  ${repeatShape(3, (index) => `<rect x="-190" y="${index * 38 - 218}" width="380" height="28" rx="8" fill="#c07f45"/>`)}
  <rect x="-205" y="-96" width="410" height="30" rx="10" fill="#9c6233"/>
  <path d="M-188 4v-120q0-22-22-20M188 4v-120q0-22 22-20" fill="none" stroke="#1e293b" stroke-width="14" stroke-linecap="round"/>`;

const TABLE = `${drawShadow(270)}
  <path d="M-75-180l-80 178M75-180l80 178" stroke="#80502b" stroke-width="26" stroke-linecap="round"/>
  <rect x="-240" y="-92" width="480" height="26" rx="9" fill="#b0733d"/>
  <rect x="-185" y="-200" width="370" height="28" rx="9" fill="#c68a4d"/>
  <rect x="-110" y="-203" width="220" height="60" rx="4" fill="#fff"/>
  <g stroke="#dc2626" stroke-width="20" stroke-opacity="0.5">
    <path d="${repeatShape(6, (index) => `M${index * 40 - 100}-203v60`)}"/>
    <path d="M-110-193h220M-110-153h220"/>
  </g>
  <path d="M-62-250a34 42 0 0 1 68 0" fill="none" stroke="#92602f" stroke-width="8"/>
  <path d="M-78-254h100l-10 51h-80z" fill="#dba55f"/>
  <circle cx="58" cy="-217" r="14" fill="#ef4444"/><circle cx="86" cy="-216" r="13" fill="#a3c940"/>`;

const VIEWPOINT = `${drawShadow(110)}
  <path d="M-700-130H700M-700-78H700${repeatShape(8, (index) => `M${index * 180 - 630}-26v-124`)}" stroke="#9c6233" stroke-width="16" stroke-linecap="round"/>
  <path d="M-50 0l34-30v-200h32v200L50 0z" fill="#334155"/>
  <g transform="translate(0 -255) rotate(-14)">
    <rect x="-112" y="-15" width="50" height="30" rx="7" fill="#1e293b"/>
    <path d="M-76-27l170-13v80L-76 27z" fill="#6d4fc2"/>
    <rect x="86" y="-46" width="26" height="92" rx="9" fill="#1e293b"/>
    <circle cy="14" r="20" fill="#e2e8f0"/>
  </g>`;

const FOUNTAIN = `${drawShadow(130)}
  <path d="M-72 0v-24h26l12-176h68l12 176h26V0z" fill="#24607c"/>
  <path d="M-104-232h208q-14 58-104 58t-104-58z" fill="#2f7a9c"/>
  <rect x="-114" y="-244" width="228" height="18" rx="9" fill="#dbe4ec"/>
  <g fill="none" stroke-linecap="round">
    <path d="M-58-276q56-104 104 28" stroke="#5cc3f5" stroke-width="10"/>
    <path d="M-68-246v-14l10-16" stroke="#94a3b8" stroke-width="16"/>
  </g>
  <path d="M0-140q34 48 0 52-34-4 0-52z" fill="#e0f2fe"/>`;

const TOILET = `${drawShadow(290)}
  <rect x="-215" y="-240" width="430" height="240" fill="#f7ecd6"/>
  <rect x="-215" y="-50" width="430" height="50" fill="#cdbb9c"/>
  <path d="M-258-232l80-104h356l80 104z" fill="#b9573b"/>
  <path d="M-160 0v-150a55 50 0 0 1 110 0V0zM50 0v-150a55 50 0 0 1 110 0V0z" fill="#2c6b57"/>
  <g fill="#fff">
    <circle cx="-105" cy="-150" r="11"/><path d="M-120-134h30v38h-6v28h-18v-28h-6z"/>
    <circle cx="105" cy="-150" r="11"/><path d="M95-134h20l13 44h-15v22H97v-22H82z"/>
  </g>`;

const BIN = `${drawShadow(120)}
  <path d="M-78-196H78L66 0H-66z" fill="#27403a"/>
  <path d="${repeatShape(5, (index) => `M${index * 28 - 56}-176L${index * 24 - 48}-20`)}" stroke="#b9814a" stroke-width="18" stroke-linecap="round"/>
  <path d="M-88-192q0-70 88-70t88 70z" fill="#3c5c53"/>
  <rect x="-40" y="-236" width="80" height="28" rx="12" fill="#14211e"/>`;

export const SUBJECTS: Record<SpotType, string> = {
  bench: BENCH,
  table: TABLE,
  viewpoint: VIEWPOINT,
  fountain: FOUNTAIN,
  toilet: TOILET,
  bin: BIN,
};

export const SHELTER = `${drawShadow(360)}
  <path d="M-290 0v-370M290 0v-370M-290-290l70-80M290-290l-70-80" stroke="#80502b" stroke-width="20"/>
  <path d="M-360-356L0-490l360 134z" fill="#9a4a34"/>`;
