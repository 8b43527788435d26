import type { CameraFacing } from '../../src/services/device/types';

const PORTRAIT = `
  <path d="M90 1200c0-250 150-350 360-350s360 100 360 350z" fill="#2F6F62"/>
  <ellipse cx="450" cy="560" rx="205" ry="250" fill="#2B1B14"/>
  <rect x="385" y="720" width="130" height="190" rx="62" fill="#A9714B"/>
  <ellipse cx="450" cy="590" rx="150" ry="190" fill="#BE855C"/>
  <path d="M295 560c20-220 290-220 310 0-70-20-130-60-160-110-30 55-85 95-150 110z" fill="#2B1B14"/>
  <circle cx="395" cy="590" r="13" fill="#2B1B14"/>
  <circle cx="505" cy="590" r="13" fill="#2B1B14"/>
  <path d="M400 685q50 42 100 0" fill="none" stroke="#6E3423" stroke-width="12" stroke-linecap="round"/>`;

const IDENTITY_CARD = `
  <rect x="225" y="455" width="450" height="290" rx="20" fill="#E4F0DF"/>
  <rect x="250" y="478" width="400" height="34" rx="8" fill="#3D7A55"/>
  <rect x="250" y="535" width="135" height="180" fill="#C9D6E3"/>
  <g transform="translate(250 535) scale(0.15)">${PORTRAIT}</g>
  <path d="M420 555h220M420 600h160M420 645h195M420 690h110" stroke="#8CA595" stroke-width="16" stroke-linecap="round"/>`;

function createSceneUri(backgroundColor: string, shapes: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 900 1200">
    <rect width="900" height="1200" fill="${backgroundColor}"/>${shapes}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** What each fake camera sees: a person in front, an identity card on a table behind. */
export const SCENE_URIS: Record<CameraFacing, string> = {
  front: createSceneUri('#B8C4CF', PORTRAIT),
  back: createSceneUri('#6B5442', IDENTITY_CARD),
};
