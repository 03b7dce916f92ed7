<figure>
    <img
        src="/images/sunny-day-bug.png"
        width="1200"
        height="800"
        alt="Sunlight falls on a tall greenhouse full of plants"
    />
    <figcaption>House Three, where nothing was wrong whenever anybody came to look.</figcaption>
</figure>
<p>
    The ticket said, in its entirety, “Vents shut by themselves when it’s nice out.” It had been
    filed by Bryony Tack, head grower at a nursery that ran eleven of our greenhouse controllers,
    and it had been closed twice as <em>cannot reproduce</em>. The third time, she attached a
    photograph of four hundred cooked tomato seedlings. It was assigned to me.
</p>
<p>
    The controller is not a complicated machine. Every ten seconds it asks a sensor for the
    temperature. If the house is too warm it opens the roof vents, and if it is too cold it closes
    them. We had sold two thousand. The code had full test coverage and had not been changed in
    three years.
</p>
<h2>Everything I tried first</h2>
<p>
    I assumed, as one does, that the customer was mistaken. When that failed I assumed it was the
    hardware. Over three weeks I had the nursery replace the following, none of which was broken:
</p>
<ul>
    <li>the vent motor, in case it was overheating;</li>
    <li>the power supply, in case the solar panels were upsetting it;</li>
    <li>the cable, in case of mice.</li>
</ul>
<p>
    The logs were no help, because to save space we recorded only an hourly average. On the bad days
    the average for early afternoon was a little <em>low</em>, about fourteen degrees. Closing the
    vents at fourteen degrees is correct. I wrote a polite note saying so. She wrote back: “It was
    not fourteen degrees. Come and stand in it.”
</p>
<h2>Standing in it</h2>
<p>
    I drove up on a cloudless day in April and sat on an upturned crate with a laptop plugged into
    the controller, watching raw readings scroll by. Twenty-six. Twenty-seven. The vents were open
    and a pleasant draught was moving through. At ten past one a bar of sunlight crept round a roof
    girder and fell on the sensor, a small black box that had lost its white sunshade some time in
    the winter.
</p>
<p>
    The numbers began to climb. Forty. Fifty-five. Sixty-three, sixty-three and a half. Then the
    next line said minus sixty-four, and above my head, with a smooth and confident hum, the roof
    closed.
</p>
<pre><code class="language-c"><span class="hljs-comment">/* The sensor reports half-degrees. */</span>
<span class="hljs-keyword">float</span> read_celsius(<span class="hljs-keyword">void</span>) {
    <span class="hljs-keyword">int8_t</span> raw = read_sensor();
    <span class="hljs-keyword">return</span> raw / <span class="hljs-number">2.0f</span>;
}</code></pre>
<p>
    The sensor sends sixteen bits, and we kept eight. An <code>int8_t</code> holds values up to 127,
    which is 63.5 degrees, and on our chip the next value wraps round to the bottom of the range.
    Whoever wrote that line had reasoned that no greenhouse would ever reach sixty-four degrees.
    They were right. But we were never measuring the greenhouse. We were measuring a black box, and
    a few minutes of Antarctic readings, stirred into an hour of hot ones, came out as a mild spring
    day.
</p>
<h2>The fix</h2>
<p>
    Widening the type took a second. It would also have been the wrong place to stop, since the
    controller would then have believed, just as calmly, that the house was at seventy. The deeper
    fault was that it had no way to be surprised. A temperature had fallen by a hundred and
    twenty-seven degrees in ten seconds and our software had thought: better shut the windows.
</p>
<pre><code class="language-c"><span class="hljs-keyword">if</span> (fabsf(now - last) &gt; MAX_STEP
        || now &gt; MAX_PLAUSIBLE) {
    hold_vents();
    raise_alarm(<span class="hljs-string">"Check the sensor"</span>);
    <span class="hljs-keyword">return</span>;
}</code></pre>
<p>
    We also began logging the minimum and maximum alongside the average. Either would have solved
    the case in an afternoon. And the sensor now comes in a white box.
</p>
<p>
    What I think about most, though, is the ticket. I had read “when it’s nice out” as colour, the
    kind of thing people put in because they do not know what is relevant. It was the root cause,
    stated exactly, in four words, by the only person who had been there. I looked up who had
    written the original line, meaning to have a word with him about assumptions. You will have
    guessed. It was a Tuesday, apparently, and my commit message was “tidy up.”
</p>
