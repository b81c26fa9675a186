import type { Tone } from '@/tokens/colors';
import type { Stream } from '@/types/api';

export const STREAM_TONES: Record<Stream, Tone> = { CPD: 'primary', Business: 'info', General: 'warning' };
