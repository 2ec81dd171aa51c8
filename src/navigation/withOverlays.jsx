import {Overlays} from '../components/overlays/Overlays.jsx';

export const withOverlays = ({children}) => <Overlays>{children}</Overlays>;
