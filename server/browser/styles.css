@import './styles/tokens.css';
@import './styles/base.css';
@import './styles/surfaces.css';
@import './styles/controls.css';
@import './styles/payment.css';
@import './styles/backOffice.css';
