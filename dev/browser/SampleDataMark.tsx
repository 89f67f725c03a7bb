import type { CSSProperties } from 'react';

const MARK_STYLE: CSSProperties = {
  position: 'fixed',
  top: 0,
  left: '50%',
  transform: 'translateX(-50%)',
  zIndex: 10_000,
  padding: '0 7px',
  borderRadius: '0 0 6px 6px',
  background: '#FEF3C7',
  color: '#78350F',
  font: '8px/11px Inter_600SemiBold, sans-serif',
  letterSpacing: 0.3,
  pointerEvents: 'none',
};

export function SampleDataMark() {
  return <aside style={MARK_STYLE}>Sample data</aside>;
}
