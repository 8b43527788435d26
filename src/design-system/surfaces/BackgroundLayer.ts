import styled from 'styled-components/native';

/** Covers its parent, clips its content and lets touches through. */
export const BackgroundLayer = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  overflow: hidden;
  pointer-events: none;
`;
