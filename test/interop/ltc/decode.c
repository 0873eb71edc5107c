/* Decodes 32-bit float samples from stdin with libltc, and prints one line per frame.
 * Usage: decode SAMPLES_PER_FRAME */
#include <ltc.h>
#include <stdio.h>
#include <stdlib.h>

#define BUFFER_LENGTH 1024
#define QUEUE_LENGTH 32

int main(int argument_count, char **arguments) {
  if (argument_count != 2) {
    return EXIT_FAILURE;
  }
  LTCDecoder *decoder = ltc_decoder_create(atoi(arguments[1]), QUEUE_LENGTH);
  float samples[BUFFER_LENGTH];
  ltc_off_t position = 0;
  size_t sample_count;
  while ((sample_count = fread(samples, sizeof(float), BUFFER_LENGTH, stdin)) > 0) {
    ltc_decoder_write_float(decoder, samples, sample_count, position);
    position += sample_count;
    LTCFrameExt frame;
    while (ltc_decoder_read(decoder, &frame)) {
      SMPTETimecode time;
      ltc_frame_to_time(&time, &frame.ltc, 0);
      printf("%02d:%02d:%02d%c%02d %08lx\n", time.hours, time.mins, time.secs,
             frame.ltc.dfbit ? ';' : ':', time.frame, ltc_frame_get_user_bits(&frame.ltc));
    }
  }
  ltc_decoder_free(decoder);
  return EXIT_SUCCESS;
}
