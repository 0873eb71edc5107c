export {PaperworkSheet as ShowExportSheet} from '../../components/patch/PaperworkSheet';
