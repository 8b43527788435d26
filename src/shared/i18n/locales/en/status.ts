export const status = {
  title: 'Your account',
  reason: 'What to correct',
  draft: {
    title: 'Almost there',
    message: 'Your details are saved. Finish your application to start selling.',
    action: 'Finish application',
  },
  underReview: {
    title: 'Under review',
    message: "We're checking your details. You can sell as soon as they are approved.",
  },
  rejected: {
    title: 'Application not approved',
    message: 'Your details are saved. Correct them and send the application again.',
    action: 'Correct and resend',
  },
  approved: {
    title: 'Account approved!',
    message: 'One last step: create your 6-digit PIN.',
    action: 'Create my PIN',
  },
  blocked: {
    title: 'Account blocked',
    message: "You can't sell or move money for now. Your balance stays in your account.",
  },
  timeline: {
    sent: 'Application sent',
    review: 'Review by our team',
    current: 'Now',
    next: 'Start selling',
  },
} as const;
